"""Writes one shard of training lines with their backbone features.

Usage: python dataset.py FONT_DIRECTORY DATA_DIRECTORY SEED LINE_COUNT
"""

import json
import random
import sys
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch

import backbone
from alphabet import ALPHABET
from rendering import list_characters, render_line
from text import generate_line

STYLE_WEIGHTS = {"400Regular": 10, "700Bold": 5, "300Light": 1, "400Regular_Italic": 1}

Sample = tuple[torch.Tensor, str]


def list_font_families(font_directory: Path) -> list[list[Path]]:
    """Returns the files of each family, repeated by the weight of their style."""
    families = defaultdict(list)
    for font_file in sorted(font_directory.rglob("*.ttf")):
        family, _, style = font_file.stem.partition("_")
        families[family] += [font_file] * STYLE_WEIGHTS.get(style, 0)
    return list(families.values())


def write_shard(font_directory: Path, data_directory: Path, seed: int, line_count: int) -> None:
    random.seed(seed)
    np.random.seed(seed)
    font_families = list_font_families(font_directory)
    session = backbone.create_session()
    labels = []
    data_directory.mkdir(parents=True, exist_ok=True)
    with open(data_directory / f"{seed}.float16", "wb") as feature_file:
        while len(labels) < line_count:
            text = generate_line(min_length=random.randint(1, 20))
            font_file = random.choice(random.choice(font_families))
            if not set(text) <= list_characters(font_file).intersection(ALPHABET):
                continue
            activations = backbone.compute_activations(session, render_line(text, font_file))
            features = backbone.join_features(activations)[0]
            feature_file.write(features.half().numpy().tobytes())
            labels.append((len(features), text))
    (data_directory / f"{seed}.json").write_text(json.dumps(labels))


def read_shards(data_directory: Path) -> list[Sample]:
    samples = []
    for label_file in sorted(data_directory.glob("*.json")):
        step_counts, texts = zip(*json.loads(label_file.read_text()))
        values = np.memmap(label_file.with_suffix(".float16"), np.float16, "c")
        features = torch.from_numpy(values).view(-1, backbone.FEATURE_SIZE)
        samples += zip(features.split(step_counts), texts)
    return samples


if __name__ == "__main__":
    write_shard(Path(sys.argv[1]), Path(sys.argv[2]), int(sys.argv[3]), int(sys.argv[4]))
