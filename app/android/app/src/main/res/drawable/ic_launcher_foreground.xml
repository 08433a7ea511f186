<?xml version="1.0" encoding="utf-8"?>
<!-- The ingot of src/assets/logo.svg, inside the two thirds that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="180"
  android:viewportHeight="180">
  <group android:translateX="30" android:translateY="30">
    <path
      android:fillColor="#FFE3A1"
      android:pathData="M41,54a19,19 0 1,0 38,0a19,19 0 1,0 -38,0z" />
    <path
      android:fillColor="#F4BE4F"
      android:pathData="M17,45c-1,-3 1,-5 4,-3c11,9 24,16 39,16s28,-7 39,-16c3,-2 5,0 4,3c-4,23 -17,41 -43,41S21,68 17,45z" />
  </group>
</vector>
