// SPDX-License-Identifier: UNLICENSED
pragma solidity 0.8.30;

/// The limit order protocol's ABI, which encodes addresses as uint256.
struct Order {
    uint256 salt;
    uint256 maker;
    uint256 receiver;
    uint256 makerAsset;
    uint256 takerAsset;
    uint256 makingAmount;
    uint256 takingAmount;
    uint256 makerTraits;
}

interface Protocol {
    function fillOrderArgs(Order calldata, bytes32, bytes32, uint256, uint256, bytes calldata) external;
}

/// Declares no return values for writes, because some tokens (USDT) return none.
interface Token {
    function balanceOf(address) external view returns (uint256);
    function approve(address, uint256) external;
    function transfer(address, uint256) external;
    function withdraw(uint256) external;
}

/// The keeper's taker contract: it fills an order from the pools atomically, without inventory.
/// Makers grant it no allowance, their tokens go straight to the router, it has no storage, and it
/// pays out the swap's whole output before the transaction ends.
contract OrderFiller {
    // Fields of the protocol's TakerTraits word.
    uint256 private constant MAKER_AMOUNT_FLAG = 1 << 255;
    uint256 private constant HAS_TARGET_FLAG = 1 << 251;
    uint256 private constant INTERACTION_LENGTH_OFFSET = 200;
    // A field of the protocol's MakerTraits word.
    uint256 private constant UNWRAP_COIN_FLAG = 1 << 247;

    address private immutable keeper;
    address private immutable protocol;
    address private immutable router;

    event Filled(uint256 received);

    constructor(address keeper_, address protocol_, address router_) {
        keeper = keeper_;
        protocol = protocol_;
        router = router_;
    }

    receive() external payable {}

    /// Pays `gasFee` of the taker asset to the keeper, and the rest of the output to the maker.
    function fillOrder(Order calldata order, bytes32 r, bytes32 vs, bytes memory swapData, uint256 gasFee) external {
        require(msg.sender == keeper, "msg.sender is not the keeper");
        Protocol(protocol).fillOrderArgs(
            order,
            r,
            vs,
            order.makingAmount,
            MAKER_AMOUNT_FLAG | HAS_TARGET_FLAG | ((20 + swapData.length) << INTERACTION_LENGTH_OFFSET),
            abi.encodePacked(router, this, swapData)
        );
        uint256 surplus = getTakerAsset(order).balanceOf(address(this)) - gasFee;
        transferTakerAsset(order, keeper, gasFee);
        transferTakerAsset(order, address(uint160(order.maker)), surplus);
        emit Filled(order.takingAmount + surplus);
    }

    /// The protocol calls this after it sends the maker asset to the router, and before it collects
    /// `takingAmount` for the maker.
    function takerInteraction(
        Order calldata order,
        bytes memory,
        bytes32,
        address taker,
        uint256,
        uint256 takingAmount,
        uint256,
        bytes memory swapData
    ) external {
        require(msg.sender == protocol, "msg.sender is not the protocol");
        require(taker == address(this), "taker is not this contract");
        (bool success,) = router.call(swapData);
        require(success, "router call reverted");
        getTakerAsset(order).approve(protocol, takingAmount);
    }

    function getTakerAsset(Order calldata order) private pure returns (Token) {
        return Token(address(uint160(order.takerAsset)));
    }

    function transferTakerAsset(Order calldata order, address recipient, uint256 amount) private {
        if (amount == 0) return;
        if (order.makerTraits & UNWRAP_COIN_FLAG == 0) return getTakerAsset(order).transfer(recipient, amount);
        getTakerAsset(order).withdraw(amount);
        (bool success,) = recipient.call{value: amount}("");
        require(success, "native transfer reverted");
    }
}
