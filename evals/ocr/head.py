"""A small network that extends the frozen PP-OCRv4 recognizer to the Latin alphabet."""

import string
import unicodedata

import torch
from torch import Tensor, nn

from alphabet import ALPHABET, decompose_character

HIDDEN_SIZE = 160
BLOCK_DILATIONS = (1, 2, 3)
EMBEDDING_SIZE = 120
# PP-OCR learned from real photos and the head does not, so it cannot rerank these classes.
FIXED_CHARACTERS = ["", *string.digits, *".,:/-"]


def build_component_matrix() -> Tensor:
    """Maps components to classes, so that ế shares its weights with e, ê and é."""

    def list_components(character: str) -> set[str]:
        if character in FIXED_CHARACTERS:
            return set()
        base, marks = decompose_character(character)
        return {character, base, *marks, *(["marked"] if marks else [])}

    class_components = [list_components(character) for character in ALPHABET]
    components = sorted(set().union(*class_components))
    membership = [[name in names for names in class_components] for name in components]
    return torch.tensor(membership).float()


def find_base_classes(dictionary: list[str]) -> Tensor:
    """Returns two PP-OCR classes per class: its ASCII base, and its own or full-width form."""
    variants = {unicodedata.normalize("NFKC", c): c for c in dictionary if not c.isascii()}
    bases = [decompose_character(character)[0] for character in ALPHABET]
    alternates = [variants.get(character, base) for character, base in zip(ALPHABET, bases)]
    return torch.tensor([dictionary.index(character) for character in bases + alternates])


class LatinHead(nn.Module):
    """Adds a learned correction to the logit that PP-OCR gives the base of each character."""

    def __init__(self, dictionary: list[str], feature_sample: Tensor) -> None:
        super().__init__()
        self.register_buffer("base_classes", find_base_classes(dictionary))
        self.register_buffer("component_matrix", build_component_matrix())
        self.register_buffer("feature_mean", feature_sample.mean(0))
        self.register_buffer("feature_scale", 1 / (feature_sample.std(0) + 0.1))
        self.projection = nn.Linear(feature_sample.shape[1], HIDDEN_SIZE)
        self.blocks = nn.ModuleList(
            nn.Sequential(
                nn.BatchNorm1d(HIDDEN_SIZE),
                nn.ReLU(),
                nn.Conv1d(HIDDEN_SIZE, HIDDEN_SIZE, 3, padding=dilation, dilation=dilation),
            )
            for dilation in BLOCK_DILATIONS
        )
        self.activation = nn.Sequential(nn.BatchNorm1d(HIDDEN_SIZE), nn.ReLU())
        self.component_weights = nn.Parameter(torch.zeros(HIDDEN_SIZE, len(self.component_matrix)))
        self.class_bias = nn.Parameter(
            torch.tensor([0.0 if character.isascii() else -3 for character in ALPHABET]),
            requires_grad=False,
        )

    def forward(self, features: Tensor, base_weights: Tensor, base_bias: Tensor) -> Tensor:
        """`features` is [batch, step, feature] and ends with the input of PP-OCR's classifier."""
        embedding = features[..., -EMBEDDING_SIZE:]
        base_logits = embedding @ base_weights[:, self.base_classes] + base_bias[self.base_classes]
        normalized_features = (features - self.feature_mean) * self.feature_scale
        hidden = self.projection(normalized_features).transpose(1, 2)
        for block in self.blocks:
            hidden = hidden + block(hidden)
        class_weights = self.component_weights @ self.component_matrix
        correction = self.activation(hidden).transpose(1, 2) @ class_weights + self.class_bias
        return torch.maximum(*base_logits.split(len(ALPHABET), -1)) + correction
