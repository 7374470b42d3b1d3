<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FAF7F0"
        android:pathData="M52,28h4v4h-4zM48,32h12v4h-12zM44,36h8v4h-8zM56,36h8v4h-8zM40,40h8v4h-8zM60,40h8v4h-8zM36,44h8v4h-8zM52,44h4v4h-4zM64,44h8v4h-8zM32,48h8v4h-8zM52,48h4v4h-4zM68,48h8v4h-8zM28,52h8v4h-8zM44,52h20v4h-20zM72,52h8v4h-8zM32,56h8v4h-8zM52,56h4v4h-4zM68,56h8v4h-8zM36,60h8v4h-8zM52,60h4v4h-4zM64,60h8v4h-8zM40,64h8v4h-8zM60,64h8v4h-8zM44,68h8v4h-8zM56,68h8v4h-8zM48,72h12v4h-12zM52,76h4v4h-4z" />
</vector>
