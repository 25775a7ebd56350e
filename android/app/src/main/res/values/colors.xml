<resources>
  <!-- COLORS.accent and GRADIENTS.brand in src/constants/theme.js. -->
  <color name="accent">#CC2840</color>
  <color name="brand_gradient_start">#E03450</color>
  <color name="brand_gradient_end">#8A2387</color>
</resources>
