title: موهيتو
aliases: [موهيتو الليمون والنعناع, موخيتو, موهيتو سفن أب, Lime and Mint Mojito]
about: شراب المقاهي الفوّار، يُضغط نعناعه ولا يُفرم كي لا يمرّ.
course: drink
serves: 2
minutes: {prep: 7}
picture: cold-drink green
steps:
- do: نقطّع الليمون الأخضر أرباعًا ونوزعه على كؤوس متينة مع السكر، ونضغطه بمدقة حتى يخرج عصيره.
  add: [lime 2 or lemon 1, sugar 2 tsp]
- do: نضيف أوراق النعناع ونضغطها برفق.
  add: [mint 10 g]
  cue: تفوح رائحتها وتبقى صحيحة.
- do: نملأ الكؤوس بالثلج ونصب المشروب الغازي ببطء، ونقلّب مرة ونقدّمه فورًا.
  add: [ice 12, lemon-soda 400 ml (بارد)]
