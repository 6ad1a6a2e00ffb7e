/* The app's color tokens. */
:root {
  --canvas: #f5f3fa;
  --surface: #fff;
  --surface-muted: #efebf7;
  --outline: #e4def0;
  --text-strong: #17122b;
  --text-subtle: #5d5773;
  --brand: #5b21b6;
  --brand-surface: #ede4fe;
  --warning: #8a4b08;
  --warning-surface: #fdf0d5;
  --success: #0a6e4b;
  --success-surface: #dcf5e9;
  --emergency: #d01e2b;
  --on-emergency: #fff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0e0b17;
    --surface: #191427;
    --surface-muted: #241d38;
    --outline: #2e2646;
    --text-strong: #f7f5fc;
    --text-subtle: #aba4c2;
    --brand: #bfa3fb;
    --brand-surface: #2c1f52;
    --warning: #f8c36a;
    --warning-surface: #35260c;
    --success: #5fdca8;
    --success-surface: #0f2e24;
  }
}
