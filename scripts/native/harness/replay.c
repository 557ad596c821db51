// Usage: replay SCRIPT < events.jsonl
// Passes each line of standard input to the script's `handleEvent`, and prints each result.

#include <stdio.h>
#include <stdlib.h>

#include "script_engine.h"

static void exit_unless(bool condition, const char *message) {
  if (condition) return;
  fprintf(stderr, "%s\n", message);
  exit(EXIT_FAILURE);
}

int main(int argument_count, char **arguments) {
  exit_unless(argument_count == 2, "expected one argument: the script's path");
  char *text = NULL;
  size_t capacity = 0;
  FILE *script = fopen(arguments[1], "r");
  exit_unless(script && getdelim(&text, &capacity, '\0', script) > 0, "the script is unreadable");
  fclose(script);

  script_engine *engine = script_engine_create();
  exit_unless(engine, "script_engine_create returned NULL");
  bool is_successful = script_engine_evaluate_source(engine, text);
  while (is_successful && getline(&text, &capacity, stdin) > 0) {
    is_successful = script_engine_handle_event(engine, text);
    puts(script_engine_get_output(engine));
  }
  exit_unless(is_successful, script_engine_get_output(engine));

  // QuickJS aborts here if the shim leaked an object.
  script_engine_destroy(engine);
  free(text);
  return EXIT_SUCCESS;
}
