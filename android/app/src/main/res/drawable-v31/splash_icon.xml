<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws this at 288 dp. The inset leaves the mark at 96 dp, as in launch_screen.xml. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/app_mark"
  android:inset="33.33%" />
