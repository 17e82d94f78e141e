<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillAlpha="0.6"
    android:fillColor="#7DD3FC"
    android:pathData="M44.5,29.5h19a4.5,4.5 0 0 1 4.5,4.5h-28a4.5,4.5 0 0 1 4.5,-4.5z" />
  <path
    android:fillColor="#7DD3FC"
    android:pathData="M41,35.5h26a5.5,5.5 0 0 1 5.5,5.5h-37a5.5,5.5 0 0 1 5.5,-5.5z" />
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M38.5,42.5h31a7.5,7.5 0 0 1 7.5,7.5v16a7.5,7.5 0 0 1 -7.5,7.5h-19.5l-7.7,6.2a1.1,1.1 0 0 1 -1.8,-0.9v-5.3h-2a7.5,7.5 0 0 1 -7.5,-7.5v-16a7.5,7.5 0 0 1 7.5,-7.5z
      M38,56.5a2,2 0 0 1 4,0v3a2,2 0 0 1 -4,0z
      M45,53a2,2 0 0 1 4,0v10a2,2 0 0 1 -4,0z
      M52,49.5a2,2 0 0 1 4,0v17a2,2 0 0 1 -4,0z
      M59,54a2,2 0 0 1 4,0v8a2,2 0 0 1 -4,0z
      M66,56a2,2 0 0 1 4,0v4a2,2 0 0 1 -4,0z" />
</vector>
