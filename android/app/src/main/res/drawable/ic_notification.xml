<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="672"
    android:viewportHeight="672">
    <group
        android:translateX="-176"
        android:translateY="-176">
        <path
            android:pathData="M759.6,477.2 A250,250 0 0 1 512,762 H326 a64,64 0 0 1 -64,-64 V512 A250,250 0 0 1 546.8,264.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="88" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M424,512 a88,88 0 1 0 176,0 a88,88 0 1 0 -176,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M622,330 a72,72 0 1 0 144,0 a72,72 0 1 0 -144,0 Z" />
    </group>
</vector>
