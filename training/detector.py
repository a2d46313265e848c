"""The detector, which marks the middle band of each row of text, and its training batches."""

from random import Random

import numpy as np
import torch
from torch import nn
from torch.utils.data import Dataset

from fonts import CHARACTERS, FontLibrary
from network import Batch, Network, create_convolution
from page_image import render_page
from row_image import choose_glyphs
from row_text import TextGenerator

BATCH_SIZE = 6
FONT_COUNT = 500


def add_upsampled(features: torch.Tensor, coarse_features: torch.Tensor) -> torch.Tensor:
    return features + nn.functional.interpolate(coarse_features, scale_factor=2)


class Detector(Network):
    """Returns a logit for each pixel. The input's sides are multiples of 16."""

    def __init__(self) -> None:
        super().__init__()
        self.dynamic_axes = {2: "height", 3: "width"}
        self.stem = create_convolution(1, 16, (2, 2), (4, 4))
        self.encoder_4 = nn.Sequential(create_convolution(16, 32, (2, 2)), create_convolution(32, 32))
        self.encoder_8 = nn.Sequential(create_convolution(32, 48, (2, 2)), create_convolution(48, 48))
        self.encoder_16 = nn.Sequential(
            create_convolution(48, 64, (2, 2)),
            create_convolution(64, 64),
            create_convolution(64, 48, kernel=(3, 5), padding=(1, 2)),
        )
        self.decoder_8 = create_convolution(48, 32, kernel=(3, 5), padding=(1, 2))
        self.decoder_4 = create_convolution(32, 32)
        self.head = nn.Conv2d(32, 16, 1)

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        # In logarithms, print has the same contrast in a shadow.
        features_4 = self.encoder_4(self.stem(torch.log(images + 16) - 5))
        features_8 = self.encoder_8(features_4)
        features_8 = self.decoder_8(add_upsampled(features_8, self.encoder_16(features_8)))
        return torch.pixel_shuffle(self.head(self.decoder_4(add_upsampled(features_4, features_8))), 4)

    def compute_loss(self, batch: Batch) -> torch.Tensor:
        images, masks = batch
        return nn.functional.binary_cross_entropy_with_logits(self(images), masks)

    def list_hidden_matrices(self) -> list[nn.Parameter]:
        return [weight for weight in self.parameters() if weight.ndim > 1][1:-1]


class PageBatches(Dataset[Batch]):
    """Each batch is a function of the seed and its index alone."""

    def __init__(self, text_generator: TextGenerator, font_library: FontLibrary, seed: int) -> None:
        self.seed = seed
        self.text_generator = text_generator
        random = Random(seed)
        self.fonts = [choose_glyphs(random, font_library, CHARACTERS) for _ in range(FONT_COUNT)]

    def __getitem__(self, index: int) -> Batch:
        random = Random(f"{self.seed}/{index}")
        samples = [render_page(random, self.text_generator, random.choice(self.fonts)) for _ in range(BATCH_SIZE)]
        return [torch.from_numpy(np.stack(arrays)).unsqueeze(1) for arrays in zip(*samples, strict=True)]
