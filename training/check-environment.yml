# What Ruff and mypy need to check this directory. Training uses environment.yml.
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pillow=12
  - py-opencv=4.13
  - numpy=2
  - mypy=1.20
  - ruff=0.16
