<resources>
    <string name="app_name">Jewelry Inventory</string>
</resources>
