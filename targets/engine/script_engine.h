#ifndef SCRIPT_ENGINE_H
#define SCRIPT_ENGINE_H

#include <stdbool.h>

/// A QuickJS context with no file, network or timer bindings. All strings are NUL-terminated UTF-8.
/// Calls may come from any thread, but must not overlap.
typedef struct script_engine script_engine;

/// Returns NULL if allocation fails.
script_engine *script_engine_create(void);
void script_engine_destroy(script_engine *engine);

/// Evaluates `source` as a global script. Returns false if it throws.
bool script_engine_evaluate_source(script_engine *engine, const char *source);

/// Calls the global function `handleEvent` with `event_json`. Returns false if it throws.
bool script_engine_handle_event(script_engine *engine, const char *event_json);

/// Returns the last call's result or exception as a string. It is valid until the next call.
const char *script_engine_get_output(const script_engine *engine);

#endif
