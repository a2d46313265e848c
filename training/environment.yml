name: notinha-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - pillow=12
  - py-opencv=4.13
  - numpy=2
