title: قزحة
aliases: [صينية القزحة, Qizha]
about: حلوى نابلس السوداء، من معجون حبة البركة والسمسم، وفي طعمها مرارة محببة.
course: sweet
serves: 12
minutes: {prep: 20, cook: 30, wait: 120}
equipment: [فرن, صينية قطرها 30 سم, مطحنة بهارات]
picture: tray-sweet dark diamond
steps:
- do: نطحن حبة البركة ناعمًا جدًا، ونخلطها بالطحينة وزيت الزيتون.
  add: [nigella 6 tbsp, tahini 120 g, olive-oil 120 ml]
  skill: [blend]
- do: نفرك بها السميد والدقيق والسكر والبيكنج باودر، ثم نضيف الماء.
  add: [semolina 340 g, flour 120 g, sugar 80 g, baking-powder 2 tsp, water 280 ml]
  skill: [rub-in]
- do: نمدّها في صينية ونقطّعها ونزيّنها باللوز، ونخبزها في فرن مسخَّن إلى 180 درجة 30 دقيقة.
  add: [almond 40 g optional]
  timer: 30
  skill: [bake]
  cue: يتماسك وسطها ويتشقق وجهها.
- do: نسقيها بالقطر ونتركها ساعتين.
  add: [sugar-syrup 1.5 cup]
  wait: 120
