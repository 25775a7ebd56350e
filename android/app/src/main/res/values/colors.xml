<resources>
  <!-- The light palette in src/theme/palettes.js. -->
  <color name="accent">#CC2840</color>
  <color name="background">#FFFFFF</color>
  <color name="launch_background">#CC2840</color>
  <color name="accent_on_light">#CC2840</color>
  <!-- GRADIENTS.brand in src/constants/theme.js. -->
  <color name="brand_gradient_start">#DC324E</color>
  <color name="brand_gradient_end">#8A2387</color>
</resources>
