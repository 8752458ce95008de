@import 'tailwindcss';

/* The colours are those of the phone app. `page` and `sidebar` exist only here. */
@theme {
  --color-*: initial;
  --color-primary: #15206e;
  --color-on-primary: #ffffff;
  --color-accent: #0b5fea;
  --color-accent-container: #e3eeff;
  --color-highlight: #ffcb3d;
  --color-on-highlight: #15206e;
  --color-page: #f4f6fb;
  --color-surface: #ffffff;
  --color-surface-variant: #f4f6fb;
  --color-sidebar: #15206e;
  --color-on-sidebar: #ffffff;
  --color-text: #10131f;
  --color-secondary: #5a6275;
  --color-outline: #e2e7f0;
  --color-success: #0b7a43;
  --color-success-container: #ddf5e6;
  --color-warning: #855600;
  --color-warning-container: #fff3d1;
  --color-error: #c22337;
  --color-error-container: #ffebed;
  --color-star: #e08600;
  --color-scrim: #0e1426;
  --color-plate: #ffffff;
  --color-on-plate: #10131f;

  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.125rem;
  --radius-control: 0.625rem;
  --radius-card: 1rem;
  --radius-dialog: 1.5rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-primary: #ffcb3d;
    --color-on-primary: #15206e;
    --color-accent: #7fb0ff;
    --color-accent-container: #1d3263;
    --color-page: #0e1426;
    --color-surface: #171f36;
    --color-surface-variant: #212b47;
    --color-sidebar: #171f36;
    --color-text: #f4f6fb;
    --color-secondary: #a3aec7;
    --color-outline: #2e3a5c;
    --color-success: #5fd99a;
    --color-success-container: #123626;
    --color-warning: #ffd470;
    --color-warning-container: #3a2f10;
    --color-error: #ff8a96;
    --color-error-container: #3d1820;
    --color-star: #ffb53d;
    --color-scrim: #000000;
  }
}

@layer base {
  html {
    color-scheme: light dark;
    @apply bg-page;
  }
  body {
    @apply text-sm text-text antialiased;
  }
  *,
  ::before {
    @apply border-outline;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }
  button:enabled,
  select {
    cursor: pointer;
  }
  .lucide {
    @apply shrink-0;
  }
}

@utility link {
  @apply rounded-sm font-medium text-accent hover:underline;
}

@utility control {
  @apply rounded-control border border-secondary/35 bg-surface px-3 placeholder:text-secondary focus-visible:-outline-offset-1 aria-invalid:border-error aria-invalid:outline-error;
}
