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
    - misspell
    - nolintlint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/internal/testserver/**']
          deny:
            - pkg: woolwren/server/dev
              desc: stand-ins must not reach the production binary
            - pkg: woolwren/server/internal/testserver
              desc: the test harness must not reach the production binary
    misspell:
      locale: US
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofmt
