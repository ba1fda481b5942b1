version: '2'

run:
  build-tags: [load]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - unconvert
    - usestdlibvars
  exclusions:
    presets:
      - std-error-handling
  settings:
    depguard:
      rules:
        # A package that is not excluded here may import only the shared packages that are allowed here.
        features-import-only-shared-packages:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{apitest,application,config,fieldtest,httpapi,jobs,loadtest}/**'
            - '!**/internal/{assistant,changefeed,export,history,reference,tableimport}/**'
          allow:
            - uptower/internal/access$
            - uptower/internal/changetracking$
            - uptower/internal/database$
            - uptower/internal/devdatabase$
            - uptower/internal/dispatch$
            - uptower/internal/fieldrecord$
            - uptower/internal/handover$
            - uptower/internal/identity$
            - uptower/internal/mail$
            - uptower/internal/mediastore$
            - uptower/internal/notification$
            - uptower/internal/problem$
            - uptower/internal/secret$
            - uptower/internal/sitetime$
          deny:
            - pkg: uptower/internal
              desc: features never import each other; use a shared package or SQL
        only-httpapi-imports-gin:
          files:
            - $all
            - '!**/internal/httpapi/**'
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi handles HTTP
        nothing-imports-the-wiring:
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{apitest,application,fieldtest,loadtest}/**'
          deny:
            - pkg: uptower/internal/application
              desc: only the entries and tests wire the application
            - pkg: uptower/internal/httpapi
              desc: only application imports httpapi
        production-imports-no-development-code:
          files:
            - '**/server/{cmd,internal,migrations}/**'
            - '!$test'
            - '!**/internal/*test/**'
          deny:
            - { pkg: uptower/dev, desc: development only }
            - { pkg: uptower/internal/apitest, desc: tests only }
            - { pkg: uptower/internal/databasetest, desc: tests only }
            - { pkg: uptower/internal/devdatabase, desc: development and tests only }
            - { pkg: uptower/internal/fieldtest, desc: tests only }
            - { pkg: uptower/internal/fixture, desc: development and tests only }
            - { pkg: uptower/internal/loadtest, desc: tests only }

formatters:
  enable:
    - gofmt
