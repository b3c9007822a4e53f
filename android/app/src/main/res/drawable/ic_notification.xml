<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
  <path
      android:pathData="M10.5,25 L34,66.5 L53,35.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="9.5" />
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M53.3,18 a10.2,10.2 0 1,0 20.4,0 a10.2,10.2 0 1,0 -20.4,0" />
</vector>
