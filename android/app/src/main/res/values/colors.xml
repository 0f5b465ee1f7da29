<resources>
    <color name="accent">#FFB800</color>
    <color name="on_accent">#0F172A</color>
    <color name="background">#F8FAFC</color>
    <color name="control">#8A5300</color>
</resources>
