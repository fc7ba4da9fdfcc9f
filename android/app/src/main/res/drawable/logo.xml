<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFFFFF" android:pathData="M27 22h42a4 4 0 0 1 3.6 2.2L80 39v3a8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0 8 8 0 0 1-16 0v-3l7.4-14.8A4 4 0 0 1 27 22z" />
        <path android:fillColor="#FCD34D" android:pathData="M36 22h12v20a8 8 0 0 1-16 0v-3zM60 22h9a4 4 0 0 1 3.6 2.2L80 39v3a8 8 0 0 1-16 0v-3z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="7" android:strokeLineCap="round" android:pathData="M30 61c3 9 10 13 18 13s15-4 18-13" />
    </group>
</vector>
