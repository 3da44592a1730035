@use 'sass:color';

@function channels($color) {
  @return color.channel($color, 'red'), color.channel($color, 'green'),
    color.channel($color, 'blue');
}

@mixin palette($paper, $ink, $accent) {
  --paper: #{$paper};
  --ink: #{$ink};
  --accent: #{$accent};
  --ion-background-color-rgb: #{channels($paper)};
  --ion-text-color-rgb: #{channels($ink)};
  --ion-color-primary-rgb: #{channels($accent)};

  // Ionic's greys, which would be cold on paper.
  @for $step from 1 through 19 {
    --ion-background-color-step-#{$step * 50}: color-mix(
      in srgb,
      var(--ink) #{$step * 5%},
      var(--paper)
    );
    --ion-text-color-step-#{$step * 50}: color-mix(in srgb, var(--paper) #{$step * 5%}, var(--ink));
  }
}

@mixin dark {
  @include palette(#1d1813, #efe5d3, #e8a183);
  --leaf: #29221b;
  --wash: #362d23;
  --ink-soft: #bcad98;
  --rule: #40362b;
  --outline: #877865;
  --on-accent: #2b140c;
  --danger: #ffa399;
  --star: #e3b657;
  --board: #5c4630;
  --board-edge: #3f2f1f;
  --shadow: #00000099;
  color-scheme: dark;
}

:root {
  @include palette(#f6efe2, #2b2118, #8a3324);
  --leaf: #fffbf2;
  --wash: #ece2cf;
  --ink-soft: #66574a;
  --rule: #dccfb7;
  --outline: #8f7f6a;
  --on-accent: #fffbf2;
  --danger: #a3211a;
  --star: #a26a0c;
  --board: #c9a87c;
  --board-edge: #a88558;
  --shadow: #3a24104d;

  --gilt: #f3e2b8;
  --cloth-0: #7a2e27;
  --cloth-1: #2f4f43;
  --cloth-2: #2c3f5c;
  --cloth-3: #7d5420;
  --cloth-4: #563450;
  --cloth-5: #24545c;
  --cloth-6: #8c4426;
  --cloth-7: #4f552b;
  --cloth-8: #3d3833;
  --cloth-9: #743244;

  --serif: 'Literata Variable', Georgia, serif;
  --radius: 6px;
  --gutter-left: max(16px, var(--ion-safe-area-left, 0px));
  --gutter-right: max(16px, var(--ion-safe-area-right, 0px));

  color-scheme: light;

  &[data-theme='dark'] {
    @include dark;
  }

  @media (prefers-color-scheme: dark) {
    &:not([data-theme='light']) {
      @include dark;
    }
  }
}
