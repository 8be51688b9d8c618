<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="48" android:viewportHeight="48">
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M5,21V7h5V3h9v18h-5v-5h-4v5z M7,9v2h2V9z M7,13v2h2v-2z M12,5v2h2V5z M15.5,5v2h2V5z M12,9v2h2V9z M15.5,9v2h2V9z M15.5,13v2h2v-2z" />
  </group>
</vector>
