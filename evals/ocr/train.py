"""Trains the Latin head and exports it to ONNX.

Usage: python train.py DATA_DIRECTORY EPOCH_COUNT OUTPUT_FILE
"""

import random
import sys
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

import backbone
from alphabet import ALPHABET
from dataset import Sample, read_shards
from head import LatinHead
from rendering import INPUT_HEIGHT

PROCESS_COUNT = 4
BATCH_SIZE = 24
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.15
NORMALIZATION_SAMPLE_COUNT = 500
CLASS_INDEXES = {character: index for index, character in enumerate(ALPHABET)}


def compute_loss(head: LatinHead, classifier: list[Tensor], batch: list[Sample]) -> Tensor:
    features, texts = zip(*batch)
    logits = head(nn.utils.rnn.pad_sequence(features, batch_first=True).float(), *classifier)
    return functional.ctc_loss(
        logits.log_softmax(-1).transpose(0, 1),
        torch.tensor([CLASS_INDEXES[character] for character in "".join(texts)]),
        input_lengths=list(map(len, features)),
        target_lengths=list(map(len, texts)),
        zero_infinity=True,
    )


def optimize_head(head: LatinHead, batches: list[list[Sample]], epoch_count: int) -> None:
    classifier = backbone.load_classifier()
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, total_steps=epoch_count * len(batches), pct_start=0.1
    )
    for epoch in range(epoch_count):
        random.shuffle(batches)
        loss_sum = 0.0
        for batch in batches:
            loss = compute_loss(head, classifier, batch)
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            scheduler.step()
            loss_sum += loss.item()
        print(f"epoch {epoch + 1}: loss {loss_sum / len(batches):.4f}", flush=True)


def train_head(samples: list[Sample], epoch_count: int) -> LatinHead:
    """Each process updates the shared weights from its part of the batches (Hogwild)."""
    feature_sample = torch.cat([features for features, _ in samples[:NORMALIZATION_SAMPLE_COUNT]])
    head = LatinHead(backbone.load_dictionary(), feature_sample.float()).share_memory()
    # Lines of equal length need no padding.
    samples = sorted(samples, key=lambda sample: len(sample[0]))
    batches = [samples[start : start + BATCH_SIZE] for start in range(0, len(samples), BATCH_SIZE)]
    torch.multiprocessing.start_processes(
        lambda index: optimize_head(head, batches[index::PROCESS_COUNT], epoch_count),
        nprocs=PROCESS_COUNT,
        start_method="fork",
    )
    return head.eval()


class ExportedHead(nn.Module):
    """Takes PP-OCR's tensors by name, so that the runtime can append it to PP-OCR's graph."""

    def __init__(self, head: LatinHead) -> None:
        super().__init__()
        self.head = head

    def forward(self, *inputs: Tensor) -> Tensor:
        *activations, weights, bias = inputs
        return self.head(backbone.join_features(activations), weights, bias).softmax(2)


def export_head(head: LatinHead, output_file: str) -> None:
    blank_line = np.zeros((INPUT_HEIGHT, 64))
    activations = backbone.compute_activations(backbone.create_session(), blank_line)
    *feature_map_names, embedding_name = backbone.ACTIVATION_NAMES
    torch.onnx.export(
        ExportedHead(head).eval(),
        (*activations, *backbone.load_classifier()),
        output_file,
        input_names=backbone.ACTIVATION_NAMES + backbone.CLASSIFIER_NAMES,
        output_names=["probabilities"],
        dynamic_axes=dict.fromkeys(feature_map_names, {3: "column"})
        | dict.fromkeys([embedding_name, "probabilities"], {1: "step"}),
        # The operator set of PP-OCR's graph.
        opset_version=9,
        dynamo=False,
    )
    model = onnx.load(output_file)
    onnx.helper.set_model_props(model, {"alphabet": "".join(ALPHABET)})
    onnx.save(model, output_file)


if __name__ == "__main__":
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    export_head(train_head(read_shards(Path(sys.argv[1])), int(sys.argv[2])), sys.argv[3])
