<resources>
  <string name="app_name" translatable="false">Wiama</string>
</resources>
