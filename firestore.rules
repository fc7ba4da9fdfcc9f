rules_version = '2';

// Each document has at most one client writer. Whatever is not allowed here is
// denied, which leaves statistics, quotas, reports and deletion requests to
// the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isUser(id) {
      return request.auth != null && request.auth.uid == id;
    }

    function hasAccount(id) {
      return exists(/databases/$(database)/documents/users/$(id));
    }

    // A deleted user's token stays valid for up to an hour.
    function writesAs(id) {
      return isUser(id) && hasAccount(id);
    }

    function isParty() {
      return isUser(resource.data.buyerId) || isUser(resource.data.supplierId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function keeps(field) {
      return request.resource.data[field] == resource.data[field];
    }

    function hasFields(map, fields) {
      return map.keys().hasAll(fields) && map.keys().hasOnly(fields);
    }

    function isText(value, min, max) {
      return value is string && value.trim().size() >= min && value.size() <= max;
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    // Decimal text with exactly two places, up to `max`.
    function isMoney(value, min, max) {
      return value.matches('(0|[1-9][0-9]*)[.][0-9]{2}') && float(value) >= min && float(value) <= max;
    }

    // Decimal text above zero, up to `max`.
    function isDecimal(value, places, max) {
      return value.matches('(0|[1-9][0-9]*)([.][0-9]{1,' + string(places) + '})?')
        && float(value) > 0 && float(value) <= max;
    }

    function isPoint(point) {
      return point.lat >= -90 && point.lat <= 90 && point.lng >= -180 && point.lng <= 180;
    }

    function isCategory(value) {
      return value in ['produce', 'meat', 'seafood', 'dairy', 'bakery', 'pantry', 'drinks',
        'cleaning', 'packaging', 'hardware', 'other'];
    }

    match /users/{userId} {
      function isProfile(user) {
        return isText(user.displayName, 1, 60)
          && user.country.matches('[A-Z]{2}')
          && hasFields(user.city, ['name', 'region', 'lat', 'lng'])
          && isText(user.city.name, 1, 120) && isText(user.city.region, 0, 120) && isPoint(user.city)
          && isCurrency(user.localCurrency)
          && user.language in ['en', 'es'];
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'country', 'city', 'localCurrency', 'language'])
        && isProfile(request.resource.data);

      // How many of the other party's messages in a thread have been read.
      match /readMarks/{threadId} {
        allow read: if isUser(userId);
        allow create, update: if writesAs(userId)
          && hasFields(request.resource.data, ['otherId', 'readCount'])
          && threadId in [userId + '_' + request.resource.data.otherId, request.resource.data.otherId + '_' + userId]
          && hasAccount(request.resource.data.otherId)
          && request.resource.data.readCount is int && request.resource.data.readCount >= 0;
      }

      // `otherId` repeats the key so that an account's deletion can find these.
      function marksAccount(otherId) {
        return request.resource.data == {'otherId': otherId} && otherId != userId && hasAccount(otherId);
      }

      match /blocks/{otherId} {
        allow read: if isUser(userId);
        allow create, update: if writesAs(userId) && marksAccount(otherId);
        allow delete: if writesAs(userId);
      }

      match /favourites/{otherId} {
        allow read: if isUser(userId);
        allow create, update: if writesAs(userId) && marksAccount(otherId);
        allow delete: if writesAs(userId);
      }

      match /pauses/messages {
        allow get: if isUser(userId);
      }

      // A phone writes this and reads it back, to correct its own clock.
      match /clock/server {
        allow get: if isUser(userId);
        allow create, update: if writesAs(userId) && request.resource.data == {'readAt': request.time};
      }

      // The last edit wins: a field changes only under a later stamp, which may
      // be five minutes ahead at most. Repeating a write changes nothing.
      function isLastEdit(field, stamp, before, latest) {
        return stamp > before && stamp <= latest && stamp is int || stamp == before && keeps(field);
      }

      // Lists and items are never removed, only marked, so that a phone that
      // was away learns of it. `syncedAt` is what the phones pull by.
      function isSynced(data, stamps, before, latest) {
        return data.syncedAt == request.time
          && data.deleted is bool && isLastEdit('deleted', stamps.deleted, before.get('deleted', 0), latest)
          && data.position > -1000000000 && data.position < 1000000000
          && isLastEdit('position', stamps.position, before.get('position', 0), latest);
      }

      match /lists/{listId} {
        function isList(list, before) {
          let stamps = list.updatedAt;
          let latest = request.time.toMillis() + 300000;
          return list.size() == 7 && stamps.size() == 5 && isSynced(list, stamps, before, latest)
            && isText(list.name, 1, 60) && isLastEdit('name', stamps.name, before.get('name', 0), latest)
            && (list.budget == null || isMoney(list.budget, 0.01, 9999999999999))
            && isLastEdit('budget', stamps.budget, before.get('budget', 0), latest)
            && isCurrency(list.currency)
            && isLastEdit('currency', stamps.currency, before.get('currency', 0), latest);
        }

        allow read: if isUser(userId);
        allow create: if writesAs(userId) && isList(request.resource.data, {});
        allow update: if writesAs(userId) && keeps('currency')
          && isList(request.resource.data, resource.data.updatedAt);
      }

      match /listItems/{itemId} {
        function isId(value) {
          return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
        }

        // From 0.01 to 9,999.
        function isQuantity(value) {
          return value.matches('[1-9][0-9]{0,3}([.][0-9]{1,2})?|0[.](0[1-9]|[1-9][0-9]?)') && float(value) <= 9999;
        }

        function isAmount(amount) {
          return amount == null
            || amount.size() == 2 && amount['size'].matches('100000|[1-9][0-9]{0,4}([.][0-9]{1,3})?|0[.]0{0,2}[1-9][0-9]{0,2}')
              && amount.unit.matches('kg|g|lb|l|ml|m|piece|dozen');
        }

        function isLink(link) {
          return link == null
            || link.size() == 5 && isId(link.productId) && isId(link.supplierId) && isAmount(link.pack)
              && isText(link.productName, 1, 120) && isText(link.supplierName, 1, 60);
        }

        function isPurchase(purchase) {
          return purchase.size() == 3 && isLink(purchase.link) && isQuantity(purchase.quantity)
            && (purchase.estPrice == null || isMoney(purchase.estPrice, 0, 9999999999999));
        }

        function isBasketChoice(choice) {
          return choice == null || choice == {'kind': 'leftOut'}
            || choice.size() == 2 && choice.kind == 'pinned' && isId(choice.productId);
        }

        // Each field is read by name, so counting them shuts out any other. That
        // and the short helpers keep a write within its 1,000 expressions.
        function isItem(item, before) {
          let stamps = item.updatedAt;
          let latest = request.time.toMillis() + 300000;
          return item.size() == 11 && stamps.size() == 8 && isSynced(item, stamps, before, latest)
            && isText(item.label, 1, 120) && isLastEdit('label', stamps.label, before.get('label', 0), latest)
            && isPurchase(item.purchase) && isLastEdit('purchase', stamps.purchase, before.get('purchase', 0), latest)
            && item.count.size() == 2 && isQuantity(item.count.quantity) && isAmount(item.count.pack)
            && isLastEdit('count', stamps.count, before.get('count', 0), latest)
            && isAmount(item.wanted) && isLastEdit('wanted', stamps.wanted, before.get('wanted', 0), latest)
            && item.bought is bool && isLastEdit('bought', stamps.bought, before.get('bought', 0), latest)
            && isBasketChoice(item.basketChoice)
            && isLastEdit('basketChoice', stamps.basketChoice, before.get('basketChoice', 0), latest);
        }

        allow read: if isUser(userId);
        allow create: if writesAs(userId)
          && isId(request.resource.data.listId) && request.resource.data.listId != itemId
          && isItem(request.resource.data, {});
        allow update: if writesAs(userId) && keeps('listId')
          && isItem(request.resource.data, resource.data.updatedAt);
      }
    }

    match /suppliers/{supplierId} {
      function isBusiness(supplier) {
        return isText(supplier.name, 1, 60)
          && isCategory(supplier.category)
          && supplier.phone.matches('[+][1-9][0-9]{5,14}')
          && isText(supplier.address, 0, 160)
          && isText(supplier.hours, 0, 120)
          && supplier.country.matches('[A-Z]{2}')
          && isPoint(supplier) && (supplier.lat != 0 || supplier.lng != 0)
          && supplier.published is bool;
      }

      // A rate carries the moment it was set, and one set for another pair of
      // currencies can't stay.
      function isRateSetting(supplier) {
        return isCurrency(supplier.priceCurrency) && isCurrency(supplier.localCurrency)
          && (supplier.customRate == null
            ? supplier.customRateSetAt == null && supplier.useCustomRate == false
            : isDecimal(supplier.customRate, 6, 1000000) && supplier.useCustomRate is bool
              && (supplier.customRateSetAt == request.time
                || keeps('customRateSetAt') && keeps('customRate')
                  && keeps('priceCurrency') && keeps('localCurrency')));
      }

      allow read: if isUser(supplierId) || signedIn() && resource.data.published == true;
      allow update: if writesAs(supplierId)
        && changesOnly(['name', 'category', 'phone', 'address', 'hours', 'country', 'lat', 'lng', 'published',
          'priceCurrency', 'localCurrency', 'customRate', 'customRateSetAt', 'useCustomRate'])
        && isBusiness(request.resource.data)
        && isRateSetting(request.resource.data);
    }

    match /products/{productId} {
      function isPack(pack) {
        return pack == null
          || hasFields(pack, ['size', 'unit']) && isDecimal(pack.size, 3, 100000)
            && pack.unit in ['kg', 'g', 'lb', 'l', 'ml', 'm', 'piece', 'dozen'];
      }

      function areOwnPhotos(keys) {
        return keys == []
          || keys.size() <= 6 && (keys.join(' ') + ' ').matches(
            '(' + request.auth.uid + '/[A-Za-z0-9][A-Za-z0-9._-]{0,99} ){' + string(keys.size()) + '}');
      }

      function isRestock(restock) {
        return hasFields(restock, ['id', 'added']) && isText(restock.id, 1, 36) && restock.added is int;
      }

      function isProduct(product) {
        return isText(product.name, 1, 120)
          && isText(product.description, 0, 2000)
          && isText(product.code, 0, 64)
          && isCategory(product.category)
          && isPack(product.pack)
          && isMoney(product.price, 0.01, 9999999)
          && isCurrency(product.currency)
          && product.stock is int && product.stock >= 0 && product.stock <= 9999999
          && (!('lastRestock' in product) || isRestock(product.lastRestock))
          && areOwnPhotos(product.photoKeys);
      }

      // Accepting a request has to tell a deleted product from a refusal.
      allow get: if signedIn() && resource == null;
      allow read: if isUser(resource.data.supplierId);
      allow update: if writesAs(resource.data.supplierId)
        && changesOnly(['name', 'description', 'code', 'category', 'pack', 'price', 'currency',
          'stock', 'lastRestock', 'photoKeys', 'status', 'updatedAt'])
        && (keeps('status') || request.resource.data.status == 'draft')
        && request.resource.data.updatedAt == request.time
        && isProduct(request.resource.data);
    }

    match /requests/{requestId} {
      function isSupplierMove(from, to) {
        return from.status == 'pending' && to.status == 'accepted' && to.reason == null
          || from.status == 'pending' && to.status == 'rejected' && isText(to.reason, 1, 300)
          || from.status == 'accepted' && to.status == 'fulfilled' && to.reason == null;
      }

      allow read: if isParty();
      allow update: if writesAs(resource.data.supplierId)
        && changesOnly(['status', 'reason', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && isSupplierMove(resource.data, request.resource.data);
    }

    match /messages/{messageId} {
      function hearsFrom(userId, otherId) {
        return hasAccount(userId)
          && !exists(/databases/$(database)/documents/users/$(userId)/blocks/$(otherId));
      }

      function mayWriteNow(pause) {
        return !exists(pause) || get(pause).data.endsAt <= request.time;
      }

      function isMessage(message) {
        return hasFields(message, ['buyerId', 'supplierId', 'senderId', 'body', 'sentAt'])
          && message.buyerId != message.supplierId
          && message.senderId in [message.buyerId, message.supplierId]
          && isText(message.body, 1, 2000)
          && message.sentAt == request.time
          && exists(/databases/$(database)/documents/suppliers/$(message.supplierId));
      }

      allow read: if isParty();
      allow create: if isUser(request.resource.data.senderId)
        && isMessage(request.resource.data)
        && mayWriteNow(/databases/$(database)/documents/users/$(request.auth.uid)/pauses/messages)
        && hearsFrom(request.resource.data.buyerId, request.resource.data.supplierId)
        && hearsFrom(request.resource.data.supplierId, request.resource.data.buyerId);
    }

    match /threads/{threadId} {
      allow read: if isParty();
    }

    match /promotions/{promotionId} {
      allow read: if isUser(resource.data.supplierId);
    }

    match /subscriptions/{subscriptionId} {
      allow read: if isUser(resource.data.supplierId);
    }

    match /listings/{productId} {
      allow read: if signedIn();
    }

    match /tiles/{cellId} {
      allow read: if signedIn();
    }

    // A product that is off sale keeps its prices to itself.
    match /priceHistories/{productId} {
      allow get: if signedIn() && exists(/databases/$(database)/documents/listings/$(productId));
    }

    match /rates/{rateId} {
      allow read: if signedIn();
    }
  }
}
