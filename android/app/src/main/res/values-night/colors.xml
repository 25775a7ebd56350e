<resources>
  <!-- The dark palette in src/theme/palettes.js. -->
  <color name="accent">#FF8FA0</color>
  <color name="background">#150E19</color>
  <color name="launch_background">#150E19</color>
</resources>
