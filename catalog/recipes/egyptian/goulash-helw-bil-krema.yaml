title: جلاش حلو بالكريمة
aliases: [جلاش بالمهلبية, Egyptian Sweet Goulash]
about: مثلثات جلاش تُحشى بمهلبية ثقيلة، من حلوى البيوت بعد إفطار رمضان.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 30, cook: 32, wait: 60}
equipment: [فرن]
picture: layered-pastry golden triangle
steps:
- do: نذيب النشا والسكر والفانيليا في الحليب البارد، ونقلّبه على النار 7 دقائق.
  add: [cornstarch 45 g, sugar 3 tbsp, vanilla 1 tsp, milk 500 ml or coconut-milk]
  timer: 7
  skill: [thicken]
  cue: يغلي ويثقل.
- do: نفرده في طبق، ونبرّده مغطى في الثلاجة ساعة حتى يتماسك.
  wait: 60
- do: نقطّع الجلاش شرائط وندهنها بالسمن، ونضع الحشو على طرف كل شريطين ونطويهما مثلثًا.
  add: [filo 350 g, ghee 120 g or vegetable-oil 100 ml]
  skill: [filo]
- do: نخبزها في فرن مسخّن مسبقًا على 185 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية هشة.
- do: نسقيها ساخنة بالقطر البارد.
  add: [sugar-syrup 1 cup]
