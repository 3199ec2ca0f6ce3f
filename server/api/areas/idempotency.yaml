openapi: 3.0.3
info:
  title: Idempotent writes
  version: 1.0.0
paths: {}
components:
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A UUID for one intended write. A repeated key returns the first result.
      schema: { type: string }
      x-oapi-codegen-extra-tags: { validate: 'required,uuid' }
    Resend:
      name: resend
      in: query
      description: |
        Set it only when the member chooses Retry after `outcome_unknown`. The server looks for the
        record once more, and sends the write again if there is none.
      schema: { type: boolean }
