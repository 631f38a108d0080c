title: ريزوتو بالزعفران
aliases: [ريزوتو ميلانيز, Risotto alla Milanese]
about: أرز ميلانو الأصفر، ورفيق الأوسو بوكو على مائدتها.
course: main
serves: 4
minutes: {prep: 10, cook: 30}
picture: rice-bowl yellow
steps:
- do: نسخن المرق مع الملح ونبقيه على نار هادئة، وننقع الزعفران في مغرفة منه.
  add: [meat-stock 1.2 l or vegetable-stock, salt 1 tsp, saffron 0.5 tsp]
  skill: [infuse]
  cue: يصفرّ المنقوع.
- do: نشوّح البصل في الزبدة على نار هادئة 7 دقائق، ونضيف الأرز في آخرها ونقلّبه حتى يسخن.
  add: [onion 1 (مفروم ناعمًا), butter 40 g or olive-oil, arborio-rice 320 g (غير مغسول)]
  timer: 7
  skill: [saute]
  cue: تشفّ أطراف الحبات.
- do: نضيف المرق مغرفة كلما جفت سابقتها، ونحرك على نار متوسطة 18 دقيقة، ونصب الزعفران في منتصفها.
  timer: 18
  skill: [risotto]
  cue: تلين الحبة وتبقى متماسكة.
- do: نطفئ النار ونضيف الزبدة والبارميزان، ونقلّب بقوة حتى يتموج الأرز.
  add: [butter 40 g or olive-oil 2 tbsp (باردة), parmesan 70 g optional]
