version: '2'
run:
  allow-parallel-runners: true
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        fiber:
          files:
            - '!**/internal/api/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/publicpage/**'
            - '!**/internal/realtime/**'
          deny:
            - pkg: github.com/gofiber
              desc: A feature package knows nothing of HTTP.
        asynq:
          files: ['!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: Register a jobs.Job instead.
    gosec:
      # File paths come from the operator's settings or from generated ids.
      excludes: [G304]
    nolintlint:
      require-explanation: true
      require-specific: true
    thelper:
      tb: { name: false }
  exclusions:
    generated: strict
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the operations.
      - path: internal/httpapi/
        linters: [revive]
        text: exported method Handlers\.
      # ffmpeg runs without a shell, on paths that the server generates.
      - path: internal/media/ffmpeg\.go
        linters: [gosec]
        text: G204
      - path: _test\.go|/mediatest/
        linters: [gosec, unparam]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [belfry/server]
