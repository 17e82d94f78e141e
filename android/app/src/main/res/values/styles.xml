<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <!-- Visible until the opaque React root view covers it, so startup has no blank frame. -->
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>

  <style name="AppTheme" parent="BaseTheme" />
</resources>
