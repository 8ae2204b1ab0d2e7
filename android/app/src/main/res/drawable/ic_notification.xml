<?xml version="1.0" encoding="utf-8"?>
<!-- The mark in heavier lines, for the status bar. JavaScript asks for it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M1.8,12a10.2,10.2 0 1,0 20.4,0a10.2,10.2 0 1,0 -20.4,0z"
        android:strokeAlpha="0.7"
        android:strokeColor="@color/on_primary"
        android:strokeWidth="1.5" />
    <path
        android:pathData="M6,12a6,6 0 1,0 12,0a6,6 0 1,0 -12,0z"
        android:strokeAlpha="0.85"
        android:strokeColor="@color/on_primary"
        android:strokeWidth="1.5" />
    <path
        android:fillColor="@color/on_primary"
        android:pathData="M9.5,12a2.5,2.5 0 1,0 5,0a2.5,2.5 0 1,0 -5,0z" />
    <path
        android:fillColor="@color/on_primary"
        android:pathData="M14.2,7.8a2,2 0 1,0 4,0a2,2 0 1,0 -4,0z" />
</vector>
