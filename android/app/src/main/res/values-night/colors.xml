<resources>
  <color name="splashscreen_background">#000000</color>
  <color name="accent">#FFCC00</color>
</resources>