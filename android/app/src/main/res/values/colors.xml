<!-- Written by `npm run icons`. -->
<resources>
    <color name="ground">#131313</color>
    <color name="accent">#f6b4a5</color>
</resources>
