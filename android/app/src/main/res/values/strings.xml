<resources>
    <string name="app_name">Caserito</string>
</resources>
