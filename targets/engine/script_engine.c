#include "script_engine.h"

#include <stdlib.h>
#include <string.h>

#include "quickjs.h"

// Half of a dispatch worker thread's stack, so that deep recursion throws instead of crashing.
#define MAX_STACK_BYTES (256 * 1024)

struct script_engine {
  JSRuntime *runtime;
  JSContext *context;
  const char *output;
};

script_engine *script_engine_create(void) {
  script_engine *engine = calloc(1, sizeof *engine);
  if (!engine) return NULL;

  engine->runtime = JS_NewRuntime();
  engine->context = engine->runtime ? JS_NewContext(engine->runtime) : NULL;
  if (!engine->context) {
    script_engine_destroy(engine);
    return NULL;
  }
  JS_SetMaxStackSize(engine->runtime, MAX_STACK_BYTES);
  return engine;
}

void script_engine_destroy(script_engine *engine) {
  if (engine->output) JS_FreeCString(engine->context, engine->output);
  if (engine->context) JS_FreeContext(engine->context);
  if (engine->runtime) JS_FreeRuntime(engine->runtime);
  free(engine);
}

// Takes ownership of `result`. Returns false if it is an exception.
static bool store_output(script_engine *engine, JSValue result) {
  bool is_exception = JS_IsException(result);
  JSValue value = is_exception ? JS_GetException(engine->context) : result;

  if (engine->output) JS_FreeCString(engine->context, engine->output);
  engine->output = JS_ToCString(engine->context, value);
  JS_FreeValue(engine->context, value);
  return !is_exception && engine->output;
}

bool script_engine_evaluate_source(script_engine *engine, const char *source) {
  // QuickJS measures stack depth from the calling thread's stack, which can differ between calls.
  JS_UpdateStackTop(engine->runtime);
  JSValue result =
      JS_Eval(engine->context, source, strlen(source), "program.js", JS_EVAL_TYPE_GLOBAL);
  return store_output(engine, result);
}

bool script_engine_handle_event(script_engine *engine, const char *event_json) {
  JS_UpdateStackTop(engine->runtime);
  JSContext *context = engine->context;
  JSValue global = JS_GetGlobalObject(context);
  JSValue function = JS_GetPropertyStr(context, global, "handleEvent");
  JSValue argument = JS_NewString(context, event_json);

  JSValue result = JS_Call(context, function, global, 1, &argument);

  JS_FreeValue(context, argument);
  JS_FreeValue(context, function);
  JS_FreeValue(context, global);
  return store_output(engine, result);
}

const char *script_engine_get_output(const script_engine *engine) {
  return engine->output ? engine->output : "";
}
