<resources>
    <color name="background">#0C120E</color>
    <color name="primary">#45D67B</color>
</resources>
