version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      disable: [require-error]
  exclusions:
    presets: [common-false-positives, std-error-handling]
    rules:
      # Tests and benchmarks use seeded random numbers and start their own processes.
      - path: (_test\.go$|^bench/)
        linters: [gosec]

formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: stowmap/server
    goimports:
      local-prefixes: [stowmap/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
