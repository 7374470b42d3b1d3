<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="15"
    android:viewportHeight="15">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7,1h1v1h-1zM6,2h3v1h-3zM5,3h2v1h-2zM8,3h2v1h-2zM4,4h2v1h-2zM9,4h2v1h-2zM3,5h2v1h-2zM7,5h1v1h-1zM10,5h2v1h-2zM2,6h2v1h-2zM7,6h1v1h-1zM11,6h2v1h-2zM1,7h2v1h-2zM5,7h5v1h-5zM12,7h2v1h-2zM2,8h2v1h-2zM7,8h1v1h-1zM11,8h2v1h-2zM3,9h2v1h-2zM7,9h1v1h-1zM10,9h2v1h-2zM4,10h2v1h-2zM9,10h2v1h-2zM5,11h2v1h-2zM8,11h2v1h-2zM6,12h3v1h-3zM7,13h1v1h-1z" />
</vector>
