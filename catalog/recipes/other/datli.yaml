title: داطلي
aliases: [داتلي, داطلي عراقي, Datli]
about: حلقات محززة من السميد تُقلى وتُغمس في الشيرة، وتملأ محلات الحلويات العراقية في رمضان.
course: sweet
serves: 8
minutes: {prep: 30, cook: 40, wait: 15}
picture: fried-sweet golden ring
steps:
- do: نغلي السكر والماء وعصير الليمون والهيل 10 دقائق ونتركه يبرد.
  add: [sugar 400 g, water 250 ml, lemon-juice 1 tbsp, cardamom 4]
  timer: 10
  cue: يغلّف القطر الملعقة.
- do: نغلي الماء والزيت، ونضيف الدقيق والسميد دفعة واحدة ونقلّب 4 دقائق.
  add: [water 360 ml, vegetable-oil 3 tbsp, flour 180 g, fine-semolina 60 g]
  timer: 4
  skill: [choux]
  cue: تتجمع العجينة وتترك القدر.
- do: نتركها 15 دقيقة، ثم نخفق فيها البيض واحدة بعد أخرى.
  add: [egg 3]
  wait: 15
- do: نضغطها من كيس برأس نجمي حلقات في زيت دافئ، ونرفع النار إلى متوسطة ونقليها 9 دقائق، بعيدًا عن الوجه فقد تتفرقع.
  add: [piping-bag, vegetable-oil]
  timer: 9
  skill: [pipe-fry]
  cue: تصير ذهبية صلبة القشرة.
- do: نغمسها ساخنة في القطر ونصفيها.
