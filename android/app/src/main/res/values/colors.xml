<resources>
    <color name="accent">#E65C00</color>
    <color name="accent_fill">#CC4B00</color>
    <color name="gradient_end">#DD2476</color>
</resources>
