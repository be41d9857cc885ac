/** The outcome of an operation whose failure is expected, such as parsing user input. */
export type Result<Value, ErrorCode> = { ok: true; value: Value } | { ok: false; error: ErrorCode };
