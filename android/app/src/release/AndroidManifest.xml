<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Declared by the main manifest, expo-file-system and react-native-nitro-sound. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

  <!-- Declared by expo-file-system and react-native-fs. The document picker needs neither. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

  <!-- Declared by React Native's development support. -->
  <uses-permission android:name="android.permission.ACCESS_LOCAL_NETWORK" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
