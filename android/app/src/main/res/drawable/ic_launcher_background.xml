<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path android:pathData="M-256,-256 H1280 V1280 H-256 Z">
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
    </group>
</vector>
