<resources>
    <color name="background">#0B1220</color>
    <color name="control">#FFCB47</color>
</resources>
