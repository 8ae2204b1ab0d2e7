<?xml version="1.0" encoding="utf-8"?>
<!-- Earshot's mark, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M27,54a27,27 0 1,0 54,0a27,27 0 1,0 -54,0z"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/on_primary"
        android:strokeWidth="2" />
    <path
        android:pathData="M37.5,54a16.5,16.5 0 1,0 33,0a16.5,16.5 0 1,0 -33,0z"
        android:strokeAlpha="0.7"
        android:strokeColor="@color/on_primary"
        android:strokeWidth="2.4" />
    <path
        android:fillColor="@color/on_primary"
        android:pathData="M47.8,54a6.2,6.2 0 1,0 12.4,0a6.2,6.2 0 1,0 -12.4,0z" />
    <path
        android:fillColor="@color/on_primary"
        android:pathData="M61.7,42.3a4,4 0 1,0 8,0a4,4 0 1,0 -8,0z" />
</vector>
