<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#FFCC00</color>
  <color name="accent">#7A6200</color>
</resources>