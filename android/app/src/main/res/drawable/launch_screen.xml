<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <!-- The size at which Android 12's own splash screen draws it. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/mark"
        android:gravity="center" />
</layer-list>
