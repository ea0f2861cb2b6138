<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M41 36L30 50H44Z" android:fillColor="#ffffff" android:fillAlpha="0.8" />
    <path android:pathData="M41 36L44 50L54 36Z" android:fillColor="#ffffff" android:fillAlpha="1" />
    <path android:pathData="M54 36L44 50H64Z" android:fillColor="#ffffff" android:fillAlpha="0.86" />
    <path android:pathData="M54 36L64 50L67 36Z" android:fillColor="#ffffff" android:fillAlpha="1" />
    <path android:pathData="M67 36L64 50H78Z" android:fillColor="#ffffff" android:fillAlpha="0.68" />
    <path android:pathData="M30 51.2H44L54 78Z" android:fillColor="#ffffff" android:fillAlpha="0.66" />
    <path android:pathData="M44 51.2H64L54 78Z" android:fillColor="#ffffff" android:fillAlpha="1" />
    <path android:pathData="M64 51.2H78L54 78Z" android:fillColor="#ffffff" android:fillAlpha="0.52" />
</vector>
