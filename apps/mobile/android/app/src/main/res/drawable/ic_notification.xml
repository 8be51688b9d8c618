<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M5,21V7h5V3h9v18h-5v-5h-4v5z M7,9v2h2V9z M7,13v2h2v-2z M12,5v2h2V5z M15.5,5v2h2V5z M12,9v2h2V9z M15.5,9v2h2V9z M15.5,13v2h2v-2z" />
</vector>
