version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - rowserrcheck
    - unconvert
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        no-dev-imports:
          files: ['!$test', '!**/server/dev/**']
          deny:
            - pkg: porukam/server/dev
              desc: production code must not import from dev/
        no-transport-in-domain:
          files: ['**/server/internal/**', '!$test', '!**/internal/{app,httpapi,realtime}/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: domain packages must not import Gin
            - pkg: github.com/zishang520/socket.io
              desc: domain packages must not import Socket.IO
formatters:
  enable: [gofmt]
