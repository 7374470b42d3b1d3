<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="216dp"
    android:height="216dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/foreground"
        android:pathData="M52.5,34.5h3v3h-3zM49.5,37.5h9v3h-9zM46.5,40.5h6v3h-6zM55.5,40.5h6v3h-6zM43.5,43.5h6v3h-6zM58.5,43.5h6v3h-6zM40.5,46.5h6v3h-6zM52.5,46.5h3v3h-3zM61.5,46.5h6v3h-6zM37.5,49.5h6v3h-6zM52.5,49.5h3v3h-3zM64.5,49.5h6v3h-6zM34.5,52.5h6v3h-6zM46.5,52.5h15v3h-15zM67.5,52.5h6v3h-6zM37.5,55.5h6v3h-6zM52.5,55.5h3v3h-3zM64.5,55.5h6v3h-6zM40.5,58.5h6v3h-6zM52.5,58.5h3v3h-3zM61.5,58.5h6v3h-6zM43.5,61.5h6v3h-6zM58.5,61.5h6v3h-6zM46.5,64.5h6v3h-6zM55.5,64.5h6v3h-6zM49.5,67.5h9v3h-9zM52.5,70.5h3v3h-3z" />
</vector>
