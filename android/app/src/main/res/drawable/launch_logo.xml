<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="2560"
    android:viewportHeight="2560">
    <group
        android:translateX="768"
        android:translateY="768">
        <path android:pathData="M0,512 a512,512 0 1 0 1024,0 a512,512 0 1 0 -1024,0 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#4F3BD6"
                    android:endX="1024"
                    android:endY="1024"
                    android:startColor="#7D6BFF"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <path
            android:pathData="M759.6,477.2 A250,250 0 0 1 512,762 H326 a64,64 0 0 1 -64,-64 V512 A250,250 0 0 1 546.8,264.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="88" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M424,512 a88,88 0 1 0 176,0 a88,88 0 1 0 -176,0 Z" />
        <path
            android:fillColor="#4ADEA8"
            android:pathData="M622,330 a72,72 0 1 0 144,0 a72,72 0 1 0 -144,0 Z" />
    </group>
</vector>
