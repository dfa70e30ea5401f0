html,
body {
  background: #f4f1e9;
  text-rendering: geometricPrecision;
  word-spacing: 0.06em;
  -webkit-font-smoothing: antialiased;
}

button,
input,
textarea {
  text-rendering: inherit;
  word-spacing: inherit;
}

/* Two rings, so that focus shows on teal as well as on white. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid #111827;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #ffffff;
}

/* A field's frame shows its focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* Grows with its text, as a multiline TextInput does on phones. */
textarea {
  field-sizing: content;
  max-height: 60vh;
}

/* A tap would otherwise place a text selection, which forces an extra layout. */
[role='radio'],
[role='checkbox'],
[role='switch'],
[role='tab'] {
  -webkit-user-select: none;
  user-select: none;
}
