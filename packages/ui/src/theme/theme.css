@layer theme {
  :root {
    @variant light {
      --color-background: #f3f4f6;
      --color-card: #ffffff;
      --color-foreground: #1a1d21;
      --color-muted-foreground: #5b626c;
      --color-border: #e1e4e8;
      --color-input: #f3f4f6;
      --color-primary: #2f62c0;
      --color-primary-foreground: #ffffff;
      --color-primary-muted: #e6edfa;
      --color-destructive: #be2f2f;
      --color-destructive-muted: #fbe9e9;
      --color-warning: #8a5a00;
      --color-warning-muted: #fdf1d8;
      --color-success: #1e7436;
      --color-original-mud: #d9bf8c;
      --color-kill-mud: #2f62c0;
      --color-influx: #e2574c;
      --color-steel: #4a515b;
      --color-formation: #eee9e0;
      --color-seawater: #d6ebf3;
      --color-backdrop: #00000080;
    }

    @variant dark {
      --color-background: #121315;
      --color-card: #212327;
      --color-foreground: #f5f6f7;
      --color-muted-foreground: #a9afb8;
      --color-border: #33363c;
      --color-input: #2c2f34;
      --color-primary: #7fa8f5;
      --color-primary-foreground: #0e1a30;
      --color-primary-muted: #1f2c45;
      --color-destructive: #ff8a80;
      --color-destructive-muted: #3d2020;
      --color-warning: #f2c261;
      --color-warning-muted: #382d14;
      --color-success: #77d48f;
      --color-original-mud: #8f7a4f;
      --color-kill-mud: #5b8deb;
      --color-influx: #f0685c;
      --color-steel: #c3c8d0;
      --color-formation: #2b2926;
      --color-seawater: #17303a;
      --color-backdrop: #000000a6;
    }
  }
}

@theme {
  /* One family per weight: on Android, fontWeight on a loaded family falls back to the system font. */
  --font-heading: Montserrat_600SemiBold;
  --font-heading-bold: Montserrat_700Bold;
  --font-body: SourceSans3_400Regular;
  --font-body-semibold: SourceSans3_600SemiBold;

  --text-display-figure: 84px;
  --text-display-figure--line-height: 92px;
  --text-lead-figure: 52px;
  --text-lead-figure--line-height: 60px;
  --text-large-figure: 34px;
  --text-large-figure--line-height: 40px;
  --text-page-title: 30px;
  --text-page-title--line-height: 38px;
  --text-figure: 26px;
  --text-figure--line-height: 32px;
  --text-sheet-title: 20px;
  --text-sheet-title--line-height: 26px;
  --text-header: 17px;
  --text-header--line-height: 22px;
  --text-button: 16px;
  --text-button--line-height: 20px;
  --text-row-title: 15px;
  --text-row-title--line-height: 20px;
  --text-section-title: 14px;
  --text-section-title--line-height: 18px;
  --text-value: 19px;
  --text-value--line-height: 24px;
  --text-table: 17px;
  --text-table--line-height: 22px;
  --text-body: 16px;
  --text-body--line-height: 21px;
  --text-caption: 14px;
  --text-caption--line-height: 18px;
  --text-badge: 13px;
  --text-badge--line-height: 17px;
  /* No line height: on iOS it shifts the text of a TextInput. */
  --text-field: 22px;
  --text-field-compact: 18px;

  /* In pixels: on a phone, em resolves against 16 px whatever the font size. */
  --tracking-tight: -0.6px;
  --tracking-tighter: -2.6px;

  --radius-input: 10px;
  --radius-button: 14px;
  --radius-card: 16px;
  --radius-sheet: 24px;
}
